import type { TicketEvent } from '@workforce/domain';
import { type ReactElement, memo, useState } from 'react';
import { View } from 'react-native';
import type { Shown, ShownTicket } from '../../../services/records';
import {
  ActionButton,
  AppText,
  type IconName,
  Panel,
  Row,
  Section,
  TimelineEntry,
  statusLooks,
  useOrgTime,
} from '../../../shared';
import type { Tone } from '../../../theme';
import { WaitingMark } from '../../sync';
import { moveWords, ticketIcons } from '../looks';
import { NotePhoto } from './PhotoTiles';

/** Photos are fetched when they are drawn, so a long history is drawn on request. */
const EVENTS_PER_TAP = 15;

function lookOf(event: TicketEvent): { icon: IconName; tone: Tone; title: string } {
  const { type, text, fromStatus, toStatus } = event;
  if (toStatus) {
    const [, title] = moveWords(fromStatus, toStatus);
    return { icon: ticketIcons[toStatus], tone: statusLooks[toStatus].tone, title };
  }
  return type === 'assign'
    ? { icon: 'account-arrow-right-outline', tone: 'info', title: text ?? 'Reassigned' }
    : { icon: 'note-text-outline', tone: 'neutral', title: 'Note' };
}

function Entry({ event, audit }: { event: Shown<TicketEvent>; audit: boolean }): ReactElement {
  const { dayAndTime } = useOrgTime();
  const meta = [
    event.userName,
    dayAndTime(event.at),
    audit && event.recordedOffline && `recorded offline, received ${dayAndTime(event.receivedAt)}`,
  ];
  return (
    <TimelineEntry {...lookOf(event)} meta={meta.filter(Boolean).join(' · ')}>
      {event.type === 'note' && <AppText selectable>{event.text}</AppText>}
      {event.photoKeys.length > 0 && (
        <Row wrap>
          {event.photoKeys.map((key, index) => (
            <NotePhoto key={key} photoKey={key} label={`Photo ${index + 1}`} />
          ))}
        </Row>
      )}
      {event.waiting && <WaitingMark />}
    </TimelineEntry>
  );
}

interface Props {
  ticket: ShownTicket;
  /** Adds what only managers are shown: when offline work reached the server. */
  audit: boolean;
}

/** Newest first, so that what was just done is in sight. */
export const TicketTimeline = memo(function Timeline({ ticket, audit }: Props): ReactElement {
  const { dayAndTime } = useOrgTime();
  const [count, setCount] = useState(EVENTS_PER_TAP);
  return (
    <Section title="Timeline">
      <Panel>
        <View>
          {ticket.events
            .slice(-count)
            .reverse()
            .map(event => (
              <Entry key={event.id} event={event} audit={audit} />
            ))}
          {ticket.events.length > count ? (
            <ActionButton
              kind="plain"
              label="Show earlier"
              onPress={() => setCount(count + EVENTS_PER_TAP)}
            />
          ) : (
            <TimelineEntry
              last
              icon="plus"
              tone="info"
              title="Ticket raised"
              meta={`${ticket.raisedByName} · ${dayAndTime(ticket.createdAt)}`}
            />
          )}
        </View>
      </Panel>
    </Section>
  );
});
