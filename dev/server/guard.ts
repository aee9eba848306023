import {randomBytes, timingSafeEqual} from 'node:crypto';
import type {IncomingMessage} from 'node:http';

/** Any port, since a tunnel or a container may forward another one here. */
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Shuts out other sites, whether by a rebound name, a script or a tag. */
export const isFromOwnPage = ({headers, url}: IncomingMessage) => {
  const {host = '', origin, 'sec-fetch-site': site = 'none'} = headers;
  const isLinkToPage =
    headers['sec-fetch-dest'] === 'document' && url?.split('?')[0] === '/';
  return (
    LOOPBACK_HOST.test(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    (site === 'none' || site === 'same-origin' || isLinkToPage)
  );
};

/** A secret for one run, which only the server's own page is told. */
export const createToken = () => {
  const text = randomBytes(24).toString('hex');
  const matches = (given: string | null) => {
    const bytes = Buffer.from(given ?? '');
    return (
      bytes.length === text.length && timingSafeEqual(bytes, Buffer.from(text))
    );
  };
  return {text, matches};
};
