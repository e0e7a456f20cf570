/** What a list shows when the server cannot be reached or there is nothing to list. */

interface ListNoticesProps {
  isDisconnected: boolean;
  emptyText: string | false;
}

export function ListNotices({ isDisconnected, emptyText }: ListNoticesProps) {
  if (isDisconnected)
    return <p role="alert">The server is not answering, so this list may be out of date.</p>;
  return emptyText && <p className="empty">{emptyText}</p>;
}
