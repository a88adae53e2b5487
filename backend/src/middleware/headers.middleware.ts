import helmet from 'helmet';
import type { Settings } from '../config/settings';

export function securityHeaders({ PUBLIC_URL, SENTRY_DSN }: Settings) {
  const ours = ["'self'", new URL(PUBLIC_URL).origin];
  return helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...ours, 'data:', 'blob:'],
        mediaSrc: [...ours, 'blob:'],
        connectSrc: [
          ...ours,
          PUBLIC_URL.replace(/^http/, 'ws'),
          'blob:',
          ...(SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : []),
        ],
      },
    },
  });
}
