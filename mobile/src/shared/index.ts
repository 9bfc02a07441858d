export { ActionButton, IconAction } from './components/ActionButton';
export { AppText, type TextTone } from './components/AppText';
export { Avatar } from './components/Avatar';
export { CountTiles, type Count } from './components/CountTiles';
export { PillFilter, SegmentSwitch } from './components/filters';
export { Icon, IconTile, type IconName } from './components/Icon';
export { Column, Panel, Row, RowGroup, Section } from './components/layout';
export { PagedList } from './components/PagedList';
export { Fact, ListRow, RecordCard } from './components/rows';
export { Screen } from './components/Screen';
export { StatusChip, statusLooks, type StatusLook } from './components/StatusChip';
export { StepTrack } from './components/StepTrack';
export { TimelineEntry } from './components/Timeline';
export { Touchable } from './components/Touchable';
export { FeedbackProvider, useFeedback } from './feedback/FeedbackProvider';
export { messageOf } from './feedback/messageOf';
export { ErrorNotice, Notice } from './feedback/Notice';
export { Prompt, type Question } from './feedback/Prompt';
export { Sheet } from './feedback/Sheet';
export { Skeleton } from './feedback/Skeleton';
export { EmptyView, ErrorView, Loaded, type EmptyViewProps } from './feedback/states';
export { ChoiceBox, ChoiceField, PillField } from './forms/ChoiceField';
export { ChoiceSheet, type Choice } from './forms/ChoiceSheet';
export { DateBox, DateField, DateTimeField } from './forms/DateTimeField';
export { FieldFrame } from './forms/FieldFrame';
export { PasswordField, SearchField, TextBox, TextField } from './forms/TextField';
export { CheckRow, SwitchField, SwitchRow } from './forms/toggles';
export { discardQuestion, useLeaveGuard } from './forms/useLeaveGuard';
export { useZodForm, type Bound } from './forms/useZodForm';
export { useDebounced } from './hooks/useDebounced';
export { useNow } from './hooks/useNow';
export { usePullToRefresh } from './hooks/usePullToRefresh';
export { useRefreshOnReturn } from './hooks/useRefreshOnReturn';
export {
  useAppNavigation,
  useOpenTab,
  useRouteParams,
  type AppNavigation,
  type RouteTable,
  type ScreenEntry,
  type TabName,
} from './navigation/routes';
export { ScreenPlaceContext } from './navigation/screenPlace';
export { ageText, clockText, durationText } from './time/durations';
export { orgTime, OrgTimeContext, useOrgTime, type OrgTime } from './time/orgTime';
export { UnreadBadge } from './components/UnreadBadge';
export { productName, roleNames } from './names';
