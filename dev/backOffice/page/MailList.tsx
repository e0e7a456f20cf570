/** The Mail tab: every message that the server has sent, newest first. */
import { joinParts } from '@planeside/domain/requestText';
import { formatDayZulu } from '@planeside/domain/time';
import { ListNotices } from './ListNotices';
import { useCaughtMail } from './queries';

export function MailList() {
  const { data: messages, isError } = useCaughtMail();
  const cards = messages?.map((mail, index) => (
    <article key={index} aria-label={mail.subject}>
      <details>
        <summary>
          <strong>{mail.subject}</strong>
          <span className="secondary">
            {joinParts(
              `To ${mail.recipients.join(', ')}`,
              mail.replyTo && `Reply to ${mail.replyTo}`,
              formatDayZulu(mail.receivedAt),
            )}
          </span>
        </summary>
        <pre>{mail.text}</pre>
        <a href={`mail/${index}`} target="_blank">
          Open the HTML version
        </a>
      </details>
    </article>
  ));

  return (
    <div className="stack">
      <ListNotices
        isDisconnected={isError}
        emptyText={messages?.length === 0 && 'No mail yet. Requests, answers and sign-in codes appear here.'}
      />
      {cards?.reverse()}
    </div>
  );
}
