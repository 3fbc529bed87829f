import type { AuthBrowser } from '@/services/device/auth-browser';

/** The dev server's providers approve at once, so a hidden frame can follow the redirects. */
function followRedirects(url: string): Promise<string | null> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.src = url;
  document.body.append(frame);

  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      resolve(frame.contentDocument?.URL ?? null);
      frame.remove();
    });
  });
}

export function createPreviewAuthBrowser(): AuthBrowser {
  return { redirectUri: `${location.origin}/oauth.html`, open: followRedirects };
}
