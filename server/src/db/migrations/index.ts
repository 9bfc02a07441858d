import people from './2027-01-06-1-people';
import customers from './2027-01-06-2-customers';
import jobs from './2027-01-06-3-jobs';
import duty from './2027-01-06-4-duty';
import money from './2027-01-06-5-money';

/** In the order that they run. A released migration never changes; add another. */
export const MIGRATIONS: Record<string, string> = {
  '2027-01-06-1-people': people,
  '2027-01-06-2-customers': customers,
  '2027-01-06-3-jobs': jobs,
  '2027-01-06-4-duty': duty,
  '2027-01-06-5-money': money,
};
