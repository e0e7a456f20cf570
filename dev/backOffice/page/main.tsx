/** The entry point of the back-office page: its header and its two tabs. */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { MailList } from './MailList';
import { RequestList } from './RequestList';

const TABS = [
  { name: 'Requests', Panel: RequestList },
  { name: 'Mail', Panel: MailList },
];

function BackOfficePage() {
  const [selectedTabName, setSelectedTabName] = useState('Requests');
  return (
    <>
      <header className="masthead">
        <div className="container">
          <h1>Planeside back office</h1>
          <p>A stand-in for the station's own system. What you send here reaches the app.</p>
          <div role="tablist">
            {TABS.map(({ name }) => (
              <button
                key={name}
                role="tab"
                aria-selected={name === selectedTabName}
                onClick={() => setSelectedTabName(name)}
              >
                {name}
              </button>
            ))}
          </div>
        </div>
      </header>
      <main className="container">
        {/* Both panels stay mounted, so that switching tabs keeps typed text. */}
        {TABS.map(({ name, Panel }) => (
          <div key={name} role="tabpanel" aria-label={name} hidden={name !== selectedTabName}>
            <Panel />
          </div>
        ))}
      </main>
    </>
  );
}

const queryClient = new QueryClient({
  // The server is local, so the browser's own online state is irrelevant.
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

createRoot(document.body).render(
  <QueryClientProvider client={queryClient}>
    <BackOfficePage />
  </QueryClientProvider>,
);
