import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {AppRegistry, Platform} from 'react-native';
import {reasonOf} from '../media/failure';
import type {
  AutomationCall,
  Spec as System,
} from '../modules/system/spec/NativeNitpickSystem';
import type {Services} from '../services/Services';
import {runAutomation} from '../store/automation';
import type {App} from './App';

/** Answers Shortcuts actions and intents, whether or not a screen is showing. */
export const serveAutomation = (
  system: System,
  {appFiles, core}: Services,
  {store, ready}: App,
) => {
  const answer = async (call: AutomationCall) => {
    const job = new AbortController();
    const cancels = system.onCallCancel(callId => {
      if (callId === call.callId) {
        job.abort();
      }
    });
    try {
      await ready;
      const {text, fileName, mimeType, failed, unreadable} =
        await store.dispatch(runAutomation(call, {signal: job.signal}));
      const uri = await appFiles.reserve('cache', fileName);
      await core.write(uri, [utf8fromStringLoose(text)]);
      system.answerCall(call.callId, uri, mimeType, failed, unreadable);
    } catch (error) {
      system.refuseCall(call.callId, String(reasonOf(error)));
    } finally {
      cancels.remove();
    }
  };

  const answerWaiting = async () => {
    await Promise.all((await system.takeCalls()).map(answer));
  };

  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask('NitpickAutomation', () => answerWaiting);
  } else {
    system.onCall(answerWaiting);
    answerWaiting();
  }
};
