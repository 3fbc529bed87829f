const DESKTOP_MEDIA_QUERY = '(pointer: fine) and (min-width: 600px)';

export function shouldRenderPhoneFrame(): boolean {
  return window.self === window.top && matchMedia(DESKTOP_MEDIA_QUERY).matches;
}

/** An iframe gives the app a phone-sized window, which modals and dimension hooks also respect. */
export function renderPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.id = 'phone-frame';
  frame.title = 'Riffle';
  frame.src = location.href;
  frame.addEventListener('load', () => frame.focus());
  document.body.replaceChildren(frame);
}
