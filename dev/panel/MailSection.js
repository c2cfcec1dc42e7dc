import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;
const SHOWN_MESSAGE_COUNT = 3;

/** The newest mail that the backend sent to the mail catcher. */
export function MailSection() {
  // Null while the dev server does not answer.
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch('/caught-mail')
        .then((response) => response.json())
        .then(setMessages, () => setMessages(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Caught mail</h2>
      {messages === null && <div>The dev server does not answer.</div>}
      {messages?.length === 0 && <div>Sign in with any address, and its code shows here.</div>}
      {messages?.slice(0, SHOWN_MESSAGE_COUNT).map(({ id, to, text }) => (
        <div key={id} style={MESSAGE_STYLE}>
          <strong>{to.join(', ')}</strong>
          <div>{text.split('\n')[0]}</div>
        </div>
      ))}
    </section>
  );
}

const MESSAGE_STYLE = { overflowWrap: 'anywhere' };
