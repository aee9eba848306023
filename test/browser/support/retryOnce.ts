// These tests play media in real time, which a busy machine can hold up.
jest.retryTimes(1, {logErrorsBeforeRetry: true});
