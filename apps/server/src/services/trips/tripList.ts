/** Pages of a user's trips, assembled from the stored JSON without parsing it. */
import type { TripScope } from '@planeside/domain/api';
import { UPCOMING_GRACE_MS } from '@planeside/domain/tripRules';
import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { PAGE_SIZE, toPage, type Cursor } from '../../core/cursor';
import { trips } from '../../models/trips';
import type { ServerContext } from '../context';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export function createTripLister({ database, getNow }: ServerContext) {
  const isUpcoming = sql`(${trips.isOpen} and ${trips.etaUtc} >= ${sql.placeholder('upcomingSince')})`;

  function prepareQuery(name: string, direction: 'ascending' | 'descending', filter?: SQL) {
    const [order, comparison, startTime] =
      direction === 'ascending' ? [asc, sql`>`, '-infinity'] : [desc, sql`<`, 'infinity'];
    const cursorKey = sql`(${sql.placeholder('time')}, ${sql.placeholder('id')})`;
    const isAfterCursor = sql`(${trips.etaUtc}, ${trips.id}) ${comparison} ${cursorKey}`;
    const statement = database
      .select({ json: sql<string>`${trips.document}::text` })
      .from(trips)
      .where(and(eq(trips.userId, sql.placeholder('userId')), isAfterCursor, filter))
      .orderBy(order(trips.etaUtc), order(trips.id))
      .limit(PAGE_SIZE + 1)
      .prepare(name);
    return { statement, firstCursor: { time: startTime, id: NIL_UUID } };
  }

  const queryByScope = {
    all: prepareQuery('list_all_trips', 'descending'),
    upcoming: prepareQuery('list_upcoming_trips', 'ascending', isUpcoming),
    past: prepareQuery('list_past_trips', 'descending', not(isUpcoming)),
  };

  /** Returns a `Page<Trip>` as JSON text. */
  return async function listTrips(
    userId: string,
    scope: TripScope | 'all',
    cursor?: Cursor,
  ): Promise<string> {
    const { statement, firstCursor } = queryByScope[scope];
    const upcomingSince = new Date(getNow().getTime() - UPCOMING_GRACE_MS);
    const rows = await statement.execute({ userId, upcomingSince, ...(cursor ?? firstCursor) });
    const { items, nextCursor } = toPage(rows, (row) => {
      const { id, etaUtc } = JSON.parse(row.json) as { id: string; etaUtc: string };
      return { id, time: new Date(etaUtc) };
    });
    const cursorMember = nextCursor === undefined ? '' : `,"nextCursor":"${nextCursor}"`;
    return `{"items":[${items.map((row) => row.json).join(',')}]${cursorMember}}`;
  };
}
