import type { NewTicket, TicketAssignInput, TicketDetail } from '@workforce/domain';
import { serverApi } from '../serverApi';

/** The writes that need the server's answer. Moves and notes go through the outbox. */
export const ticketsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    raiseTicket: build.mutation<TicketDetail, NewTicket>({
      query: data => ({ url: '/tickets', method: 'POST', data }),
      invalidatesTags: ['Ticket'],
    }),
    assignTicket: build.mutation<TicketDetail, TicketAssignInput & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/tickets/${id}/assign`, method: 'POST', data }),
      invalidatesTags: ['Ticket'],
    }),
  }),
});

export const { useAssignTicketMutation, useRaiseTicketMutation } = ticketsApi;
