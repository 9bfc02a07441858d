export { recordHandover } from './handovers';
export { countOpenTickets, findTicket, requireTicket } from './queries';
export { ticketRoutes } from './routes';
