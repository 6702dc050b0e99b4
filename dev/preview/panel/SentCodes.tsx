import { useEffect, useState } from 'react';
import type { PhoneHandle, SentCode } from '../phoneHandle';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_CODE_COUNT = 3;

export function SentCodes({ phone }: { phone: PhoneHandle }) {
  const [sentCodes, setSentCodes] = useState<SentCode[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () => phone.getSentCodes().then(setSentCodes, () => setSentCodes(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [phone]);

  return (
    <section>
      <h2>Sign-in codes</h2>
      {sentCodes === null && <p className="hint">The server is not answering.</p>}
      {sentCodes?.length === 0 && (
        <p className="hint">Sign in with any phone number or e-mail. The code appears here.</p>
      )}
      {sentCodes?.slice(0, VISIBLE_CODE_COUNT).map(({ address, code }, index) => (
        <p key={index}>
          <strong>{code}</strong> to {address}
        </p>
      ))}
    </section>
  );
}
