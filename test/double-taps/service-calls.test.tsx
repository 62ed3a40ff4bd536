import { renderScenario, SUMMARY_URL, TIMINGS } from './scenario';

const SERVICE_CASES = [
  { url: SUMMARY_URL, store: 'owned', name: 'Export CSV', service: 'share', method: 'shareFile' },
  { url: SUMMARY_URL, name: 'Printable score sheet', service: 'share', method: 'sharePdf' },
  { url: '/game/game-1/image', name: 'Share image', service: 'share', method: 'shareImage' },
  { url: '/game/game-1/image', name: 'Save image', service: 'share', method: 'saveImage' },
  { url: '/game/game-1/code', name: 'Send the code', service: 'share', method: 'shareImage' },
  { url: '/backup', name: 'Create a backup', service: 'share', method: 'shareFile' },
  { url: '/backup', name: 'Restore a backup', service: 'files', method: 'pickFile' },
  { url: '/import', name: 'From a file', service: 'files', method: 'pickFile' },
  { url: '/import', name: 'From a picture', service: 'camera', method: 'scanPickedImage' },
  { url: '/premium', name: /^Buy/, service: 'purchase', method: 'purchase' },
  { url: '/premium', name: 'Restore purchase', service: 'purchase', method: 'restore' },
  { url: '/settings', name: 'Restore purchase', service: 'purchase', method: 'restore' },
];

describe.each(TIMINGS)('two taps $timing', ({ tapButtonTwice }) => {
  test.each(SERVICE_CASES)(
    '$name on $url calls $method once',
    async ({ service, method, ...scenario }) => {
      const { services, control } = await renderScenario(scenario);
      const methodSpy = jest.spyOn(services[service], method);

      await tapButtonTwice(control);

      expect(methodSpy).toHaveBeenCalledTimes(1);
    },
  );
});
