const DESKTOP_MEDIA_QUERY = '(pointer: fine) and (min-width: 600px)';

export function shouldRenderPhoneFrame(): boolean {
  return window.self === window.top && matchMedia(DESKTOP_MEDIA_QUERY).matches;
}

/** Shows the app's route in the address bar, so that a reload stays on the same screen. */
function mirrorAddress(appWindow: Window | null): void {
  // Older browsers have no Navigation API.
  appWindow?.navigation?.addEventListener('currententrychange', () =>
    history.replaceState(null, '', appWindow.location.href),
  );
}

/** An iframe gives the app a phone-sized window, which modals and dimension hooks also respect. */
export function renderPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.id = 'phone-frame';
  frame.title = 'Riffle';
  frame.src = location.href;
  frame.addEventListener('load', () => {
    frame.focus();
    mirrorAddress(frame.contentWindow);
  });
  document.body.replaceChildren(frame);
}
