import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { messageOf } from './messageOf';
import { ErrorNotice, type Offer } from './Notice';
import { Skeleton } from './Skeleton';

export interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Offer;
}

export function EmptyView({ icon, title, hint, action }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <Icon name={icon} size={52} />
      <AppText variant="subtitle" centred>
        {title}
      </AppText>
      {hint ? (
        <AppText tone="muted" centred style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {action && (
        <ActionButton label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </View>
  );
}

interface ErrorViewProps {
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  return (
    <EmptyView
      icon="cloud-alert-outline"
      title="Could not load this"
      hint={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

interface LoadedProps<Data> extends Partial<ErrorViewProps> {
  data: Data | undefined;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data or the error. Data that could not be refreshed stays, under a notice. */
export function Loaded<Data>({ data, error, onRetry, children }: LoadedProps<Data>): ReactElement {
  if (data === undefined) {
    return error ? <ErrorView error={error} onRetry={onRetry} /> : <Skeleton rows={3} />;
  }
  return (
    <>
      <ErrorNotice error={error} onRetry={onRetry} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.huge,
    paddingHorizontal: space.lg,
  },
  hint: { maxWidth: 340 },
  action: { marginTop: space.sm, paddingHorizontal: space.xxl },
});
