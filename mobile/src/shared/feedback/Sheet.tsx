import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, readableColumn, space, themedStyles } from '../../theme';
import { IconAction } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the child scrolls by itself. */
  scroll?: boolean;
  /** Keeps its full height, so that a search box does not move as results change. */
  tall?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and floats in the middle of a desk. */
export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  tall,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > readableColumn.maxWidth;
  if (!visible) return null;
  return (
    <Overlay label={title} position={floating ? 'center' : 'flex-end'} onClose={onClose}>
      <View
        style={[
          styles.sheet,
          floating && styles.floating,
          tall && styles.tall,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.head}>
          <AppText variant="subtitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconAction icon="close" label="Close" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: corner.dialog,
    borderTopRightRadius: corner.dialog,
    backgroundColor: palette.card,
  },
  floating: { maxWidth: 520, marginBottom: space.lg, borderRadius: corner.dialog },
  tall: { height: 640 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
