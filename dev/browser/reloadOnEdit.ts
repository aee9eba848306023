import {openSocket} from './setup';

const RETRY_MS = 1000;

const reloadOnceServerIsBack = () =>
  fetch('/').then(
    () => location.reload(),
    () => setTimeout(reloadOnceServerIsBack, RETRY_MS),
  );

/** Follows Metro's updates. A restarted server has a new token, so reload too. */
export const reloadOnEdit = () => {
  const {src} = document.getElementById('bundle') as HTMLScriptElement;
  const socket = openSocket('/hot');
  socket.onopen = () =>
    socket.send(
      JSON.stringify({type: 'register-entrypoints', entryPoints: [src]}),
    );
  socket.onmessage = ({data}) => {
    const {type, body} = JSON.parse(data);
    if (type === 'update' && body.modified.length > 0) {
      location.reload();
    } else if (type === 'error') {
      console.error(body.message);
    }
  };
  socket.onclose = () => setTimeout(reloadOnceServerIsBack, RETRY_MS);
};
