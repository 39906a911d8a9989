import { useEffect, useState } from 'react';

const DEV_SERVER_PORT = 8000;
const POLL_INTERVAL_MS = 1500;

export function getDevApiUrl(host) {
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/** Polls one of the dev server's `/dev/` lists. Returns null while the server is unreachable. */
export function useDevRecords(url) {
  const [records, setRecords] = useState([]);

  useEffect(() => {
    function loadRecords() {
      fetch(url)
        .then((response) => response.json())
        .then(({ results }) => setRecords(results))
        .catch(() => setRecords(null));
    }
    loadRecords();
    const timer = setInterval(loadRecords, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);

  return records;
}
