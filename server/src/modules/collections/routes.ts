import {
  addTakings,
  collectionQuerySchema,
  collectionSchema,
  collectorAskedFor,
  dayOf,
  daySpan,
  dayTotalsQuerySchema,
  dayTotalsSchema,
  idParamsSchema,
  maySeeCollection,
  newCollectionSchema,
  pageSchema,
  refuse,
} from '@workforce/domain';
import { type Route, route } from '../../http';
import { collect } from './collect';
import { listCollections, readCollection, takingsByCollector } from './queries';

export const collectionRoutes: Route[] = [
  route({
    call: 'POST /collections',
    summary: 'Record a payment and issue its receipt',
    access: 'staff',
    body: newCollectionSchema,
    returns: collectionSchema,
    handle: ({ tx, caller, body, now }) => collect(tx, caller, body, now),
  }),
  route({
    call: 'GET /collections',
    summary: "List one's own collections, or as a manager everyone's, newest first",
    access: 'staff',
    query: collectionQuerySchema,
    returns: pageSchema(collectionSchema),
    async handle({ tx, caller, query }) {
      const collectorId = collectorAskedFor(query, caller);
      const span = query.day ? daySpan(query.day, caller.timeZone) : null;
      return listCollections(tx, { collectorId, span }, query);
    },
  }),
  route({
    call: 'GET /collections/totals',
    summary: "Add up a day's collections, in all and by collector",
    access: 'staff',
    query: dayTotalsQuerySchema,
    returns: dayTotalsSchema,
    async handle({ tx, caller, query, now }) {
      const day = query.day ?? dayOf(now, caller.timeZone);
      const collectors = await takingsByCollector(tx, {
        collectorId: collectorAskedFor(query, caller),
        span: daySpan(day, caller.timeZone),
      });
      return { day, ...addTakings(collectors), collectors };
    },
  }),
  route({
    call: 'GET /collections/:id',
    summary: 'Read a receipt',
    access: 'staff',
    params: idParamsSchema,
    returns: collectionSchema,
    async handle({ tx, caller, params }) {
      const collection = await readCollection(tx, params.id);
      if (!maySeeCollection(collection, caller)) {
        throw refuse.notFound('Receipt');
      }
      return collection;
    },
  }),
];
