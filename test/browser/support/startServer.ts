import {awaitBundle, serverAddress} from './server';

/** Starts one server for the whole run, and bundles before any test's clock runs. */
export default async () => {
  process.env.NITPICK_URL = await serverAddress();
  await awaitBundle(process.env.NITPICK_URL);
};
