import {serverAddress} from './server';

/** Starts one server for the whole run, and bundles before any test's clock runs. */
export default async () => {
  const address = await serverAddress();
  process.env.NITPICK_URL = address;
  const bundle = await fetch(
    `${address}/dev/index.bundle?platform=web&dev=true&minify=false`,
  );
  const text = await bundle.text();
  if (!bundle.ok) {
    throw new Error(`The app can't be bundled: ${JSON.parse(text).message}`);
  }
};
