import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';
import { Refusal, type TicketDetail } from '@workforce/domain';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { z } from 'zod';
import { aTicket } from '../../../test/aTicket';
import { anAccount } from '../../../test/accounts';
import { phone } from '../../../test/phone';
import { page, scriptedServer } from '../../../test/scriptedServer';
import { type AppStore, createAppStore } from '../../app/store';
import { flushOutbox, queueWork } from '../outbox';
import { signIn, useDraft } from '../session';
import { refreshRecords, useCollection, useCollections, useTicket, useTickets } from '.';

let store: AppStore;
beforeEach(() => phone.reset());
afterEach(() => {
  cleanup();
  store.close();
});

const wrapper = ({ children }: { children: ReactNode }) => (
  <Provider store={store}>{children}</Provider>
);

async function launch() {
  store = createAppStore();
  await waitFor(() => expect(store.getState().session.phase).not.toBe('starting'));
}

async function signedIn(account = anAccount()) {
  const server = scriptedServer(account);
  const tickets = [3, 2, 1].map(number => aTicket(account, { number }));
  server.on('GET /tickets', ({ query }) => page(query.scope === 'team' ? [] : tickets));
  server.on('GET /tickets/:id', ({ params }) => tickets.find(({ id }) => id === params.id));
  await launch();
  await signIn({ identifier: 'someone@example.com', password: 'a password' });
  await refreshRecords();
  return { account, server, tickets, ticket: tickets[1]! };
}

const rowsOf = (list: ReturnType<typeof useTickets>) =>
  list.items.map(
    ({ number, status, waiting }) => `${number} ${status}${waiting ? ' waiting' : ''}`,
  );

test('offline, own tickets come from the copy; a list that was not fetched ahead says so', async () => {
  const { server } = await signedIn();
  server.offline = true;
  await launch();
  const { result } = renderHook(
    () => ({ own: useTickets(), closed: useTickets({ scope: 'team', status: 'closed' }) }),
    { wrapper },
  );
  expect(rowsOf(result.current.own)).toEqual(['3 open', '2 open', '1 open']);
  await waitFor(() => expect(result.current.closed.error?.code).toBe('no_network'));
  expect(result.current.own).toMatchObject({ error: null, stale: { code: 'no_network' } });

  server.offline = false;
  await act(async () => phone.network.set('wifi'));
  await waitFor(() => expect(result.current.own.stale).toBeNull());
  await waitFor(() => expect(result.current.closed).toMatchObject({ error: null, loading: false }));
});

test('a move shows at once in every list that it affects, and never flickers back', async () => {
  const { server, ticket } = await signedIn();
  const frames: string[] = [];
  const { result } = renderHook(
    () => {
      const lists = { all: useTickets(), open: useTickets({ status: 'open' }) };
      frames.push(rowsOf(lists.all)[1]!);
      return lists;
    },
    { wrapper },
  );
  let answer = (_ticket: TicketDetail) => {};
  server.on('POST /tickets/:id/status', () => new Promise(resolve => (answer = resolve)));
  await act(() => queueWork({ kind: 'ticketMove', ticket, status: 'in_progress' }));
  await act(result.current.all.refresh);
  expect(rowsOf(result.current.open)).toEqual(['3 open', '1 open']);

  await act(async () => answer({ ...ticket, status: 'in_progress' }));
  await act(flushOutbox);
  expect(frames.filter((frame, index) => frame !== frames[index - 1])).toEqual([
    '2 open',
    '2 in_progress waiting',
    '2 in_progress',
  ]);
  expect(rowsOf(result.current.open)).toEqual(['3 open', '1 open']);
});

test("the server's pages are shown in its order, one after the other", async () => {
  const { server, account } = await signedIn();
  const [first, second] = [9, 8].map(number => aTicket(account, { number }));
  server.on('GET /tickets', ({ query }) => (query.cursor ? page([second]) : page([first], 'next')));
  const { result } = renderHook(() => useTickets({ scope: 'team' }), { wrapper });
  await waitFor(() => expect(result.current.hasMore).toBe(true));
  await act(async () => result.current.loadMore());
  await waitFor(() => expect(rowsOf(result.current)).toEqual(['9 open', '8 open']));
});

test('a ticket that the server no longer shows leaves the screen', async () => {
  const { server, ticket } = await signedIn();
  server.refuse('GET /tickets/:id', new Refusal(404, 'not_found', 'Ticket not found'));
  const { result } = renderHook(() => useTicket(ticket.id), { wrapper });
  expect(result.current.data?.number).toBe(2);
  await waitFor(() => expect(result.current.error?.message).toBe('Ticket not found'));
  expect(result.current.data).toBeUndefined();
});

test('a collection is PENDING, then rejected with the reason, and stays in the list of any day', async () => {
  const { server, ticket } = await signedIn();
  server.offline = true;
  const { customer } = ticket;
  const id = await queueWork({
    kind: 'collection',
    customer,
    amountMinor: 150_000,
    method: 'cash',
  });
  const { result } = renderHook(
    () => ({ one: useCollection(id), old: useCollections({ day: '2020-01-01' }) }),
    { wrapper },
  );
  await act(flushOutbox);
  expect(result.current.one.data).toMatchObject({
    receiptNo: 'PENDING',
    syncState: 'pending',
    remainingDueMinor: 50_000,
  });
  expect(result.current.old.items).toEqual([]);

  server.offline = false;
  server.refuse('POST /collections', new Refusal(422, 'customer_inactive', 'Inactive'));
  await act(flushOutbox);
  const rejected = { id, syncState: 'rejected', rejection: 'Inactive', waiting: false };
  expect(result.current.one.data).toMatchObject(rejected);
  await waitFor(() => expect(result.current.old.items).toMatchObject([rejected]));
});

test('a draft outlives a restart, and is not shown to another account', async () => {
  async function openDraft() {
    const hook = renderHook(() => useDraft('note/1', z.string(), ''), { wrapper });
    await waitFor(() => expect(hook.result.current.ready).toBe(true));
    return hook;
  }
  await signedIn();
  const typed = await openDraft();
  await act(async () => typed.result.current.set('Half a thought'));
  typed.unmount();

  await launch();
  const reopened = await openDraft();
  expect(reopened.result.current.value).toBe('Half a thought');
  reopened.unmount();

  await signedIn(anAccount());
  const strangers = await openDraft();
  expect(strangers.result.current.value).toBe('');
  strangers.unmount();
});
