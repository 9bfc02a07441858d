import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, space, themedStyles, type Tone } from '../../theme';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { IconTile, type IconName } from '../components/Icon';
import { Row } from '../components/layout';
import { Overlay } from './Overlay';

export interface Question {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Props extends Question {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  /** Fields or details, between the message and the buttons. */
  children?: ReactNode;
}

/** A dialog with two equal buttons. */
export function Prompt({
  visible,
  title,
  message,
  icon = 'help-circle-outline',
  tone = 'accent',
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  busy,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.head}>
            <IconTile icon={icon} tone={tone} size={64} round />
            <AppText variant="subtitle" role="heading" centred>
              {title}
            </AppText>
            {message ? (
              <AppText tone="muted" centred>
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
          <Row wrap style={styles.buttons}>
            <ActionButton grow kind="outline" label={cancelLabel} onPress={onCancel} />
            <ActionButton grow tone={tone} label={confirmLabel} busy={busy} onPress={onConfirm} />
          </Row>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  dialog: {
    width: '90%',
    maxWidth: 420,
    flexShrink: 1,
    marginBottom: space.lg,
    borderRadius: corner.dialog,
    backgroundColor: palette.card,
  },
  content: { gap: space.lg, padding: space.xl },
  head: { alignItems: 'center', gap: space.sm },
  buttons: { alignItems: 'stretch' },
}));
