import {stopOwnServer} from './server';

export default async () => stopOwnServer();
