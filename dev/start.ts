import { concurrently } from 'concurrently';

const apiPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';
const previewUrl = `http://localhost:${previewPort}`;

console.log(`Preview: ${previewUrl}`);

// `raw` leaves the terminal to Expo, which prints the phone's QR code and reads key presses.
const { result } = concurrently(
  [
    {
      command: 'npm run --silent dev --prefix server',
      env: { PORT: apiPort, APP_REDIRECT_URIS: `riffle://oauth,${previewUrl}/oauth.html` },
    },
    {
      command: `expo start dev --dev-client --scheme riffle --port ${previewPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
