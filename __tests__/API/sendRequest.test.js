import { CanceledError } from 'axios';
import { REQUEST_TIMEOUT_MS, sendRequest } from '../../src/API/sendRequest';

/** Sends a request through an axios adapter that reports progress at `progressTimesMs`. */
const sendSlowUpload = ({
  progressTimesMs,
  responseTimeMs,
  sentByteCount = 0,
}) =>
  sendRequest({
    url: '/photos',
    isSiteResponse: () => true,
    adapter: config =>
      new Promise((resolve, reject) => {
        progressTimesMs.forEach(timeMs =>
          setTimeout(
            () => config.onUploadProgress({ loaded: sentByteCount }),
            timeMs,
          ),
        );
        setTimeout(
          () => resolve({ status: 200, data: 'stored' }),
          responseTimeMs,
        );
        config.signal.addEventListener('abort', () =>
          reject(new CanceledError()),
        );
      }),
  });

const runToCompletion = async requestPromise => {
  const [data] = await Promise.all([requestPromise, jest.runAllTimersAsync()]);
  return data;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an upload that needs 60 s finishes while it makes progress', async () => {
  const request = sendSlowUpload({
    progressTimesMs: [15000, 30000, 45000],
    responseTimeMs: 60000,
  });

  await expect(runToCompletion(request)).resolves.toBe('stored');
});

test('a photo that needs 60 s finishes although the socket buffered it at once', async () => {
  const request = sendSlowUpload({
    progressTimesMs: [10],
    sentByteCount: 400_000,
    responseTimeMs: 60000,
  });

  await expect(runToCompletion(request)).resolves.toBe('stored');
});

test('a small upload times out 20 s after its last progress', async () => {
  const request = sendSlowUpload({
    progressTimesMs: [15000],
    responseTimeMs: 15001 + REQUEST_TIMEOUT_MS,
  });

  await expect(runToCompletion(request)).rejects.toMatchObject({
    code: 'timeout',
  });
});
