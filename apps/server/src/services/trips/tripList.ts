/** Pages of a user's trips, assembled from the stored JSON without parsing it. */
import type { TripScope } from '@planeside/domain/api';
import { UPCOMING_GRACE_MS } from '@planeside/domain/tripRules';
import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { formatCursor, PAGE_SIZE, type Cursor } from '../../core/cursor';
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
    const ordering = sql`${order(trips.etaUtc)}, ${order(trips.id)}`;
    const page = database
      .select({
        id: trips.id,
        etaUtc: trips.etaUtc,
        document: trips.document,
        rowNumber: sql`row_number() over (order by ${ordering})`.as('row_number'),
      })
      .from(trips)
      .where(and(eq(trips.userId, sql.placeholder('userId')), isAfterCursor, filter))
      .orderBy(ordering)
      .limit(PAGE_SIZE + 1)
      .as('page');
    const statement = database
      .select({
        itemsJson: sql<string | null>`string_agg(${page.document}::text, ',' order by ${page.rowNumber})
          filter (where ${page.rowNumber} <= ${PAGE_SIZE})`,
        lastEta: sql`max(${page.etaUtc}) filter (where ${page.rowNumber} = ${PAGE_SIZE})`.mapWith(
          trips.etaUtc,
        ),
        lastId: sql<string>`max(${page.id}::text) filter (where ${page.rowNumber} = ${PAGE_SIZE})`,
        hasMore: sql<boolean>`count(*) > ${PAGE_SIZE}`,
      })
      .from(page)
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
    const [row] = await statement.execute({ userId, upcomingSince, ...(cursor ?? firstCursor) });
    const cursorMember = row?.hasMore
      ? `,"nextCursor":"${formatCursor({ time: row.lastEta, id: row.lastId })}"`
      : '';
    return `{"items":[${row?.itemsJson ?? ''}]${cursorMember}}`;
  };
}
