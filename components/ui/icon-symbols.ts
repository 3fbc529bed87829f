import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

// Limits `SFSymbol` to iOS 16.4, the oldest supported version, where a newer symbol draws nothing.
declare module 'sf-symbols-typescript' {
  interface Overrides {
    SFSymbolsVersion: '4.2';
  }
}

interface PlatformSymbols {
  ios: SFSymbol;
  android: AndroidSymbol;
  web: AndroidSymbol;
}

function mapSymbols(sfSymbol: SFSymbol, materialSymbol: AndroidSymbol): PlatformSymbols {
  return { ios: sfSymbol, android: materialSymbol, web: materialSymbol };
}

export const ICON_SYMBOLS = {
  // Navigation and actions
  add: mapSymbols('plus', 'add'),
  arrowDown: mapSymbols('arrow.down', 'arrow_downward'),
  arrowUp: mapSymbols('arrow.up', 'arrow_upward'),
  back: mapSymbols('arrow.left', 'arrow_back'),
  check: mapSymbols('checkmark', 'check'),
  chevronDown: mapSymbols('chevron.down', 'keyboard_arrow_down'),
  chevronLeft: mapSymbols('chevron.left', 'chevron_left'),
  chevronRight: mapSymbols('chevron.right', 'chevron_right'),
  close: mapSymbols('xmark', 'close'),
  copy: mapSymbols('doc.on.doc.fill', 'content_copy'),
  crop: mapSymbols('crop', 'crop'),
  download: mapSymbols('arrow.down.circle.fill', 'download'),
  edit: mapSymbols('pencil', 'edit'),
  externalLink: mapSymbols('arrow.up.right.square', 'open_in_new'),
  forward: mapSymbols('arrow.right', 'arrow_forward'),
  link: mapSymbols('link', 'link'),
  logout: mapSymbols('rectangle.portrait.and.arrow.right', 'logout'),
  more: mapSymbols('ellipsis', 'more_horiz'),
  paste: mapSymbols('doc.on.clipboard.fill', 'content_paste'),
  pause: mapSymbols('pause.fill', 'pause'),
  play: mapSymbols('play.fill', 'play_arrow'),
  refresh: mapSymbols('arrow.clockwise', 'refresh'),
  remove: mapSymbols('minus', 'remove'),
  rotate: mapSymbols('rotate.right.fill', 'rotate_right'),
  search: mapSymbols('magnifyingglass', 'search'),
  send: mapSymbols('arrow.up', 'arrow_upward'),
  settings: mapSymbols('gearshape.fill', 'settings'),
  share: mapSymbols('square.and.arrow.up', 'share'),
  swap: mapSymbols('arrow.left.arrow.right', 'swap_horiz'),
  swipeUp: mapSymbols('chevron.up', 'keyboard_double_arrow_up'),
  sync: mapSymbols('arrow.triangle.2.circlepath', 'sync'),
  trash: mapSymbols('trash.fill', 'delete'),
  undo: mapSymbols('arrow.counterclockwise', 'replay'),
  upload: mapSymbols('arrow.up.circle.fill', 'upload'),

  // Status
  block: mapSymbols('nosign', 'block'),
  cameraOff: mapSymbols('video.slash.fill', 'no_photography'),
  checkCircle: mapSymbols('checkmark.circle.fill', 'check_circle'),
  circle: mapSymbols('circle', 'radio_button_unchecked'),
  clock: mapSymbols('clock.fill', 'schedule'),
  closeCircle: mapSymbols('xmark.circle.fill', 'cancel'),
  error: mapSymbols('exclamationmark.circle.fill', 'error'),
  eye: mapSymbols('eye.fill', 'visibility'),
  eyeOff: mapSymbols('eye.slash.fill', 'visibility_off'),
  flag: mapSymbols('flag.fill', 'flag'),
  info: mapSymbols('info.circle.fill', 'info'),
  lock: mapSymbols('lock.fill', 'lock'),
  microphoneOff: mapSymbols('mic.slash.fill', 'mic_off'),
  offline: mapSymbols('icloud.slash.fill', 'cloud_off'),
  timerOff: mapSymbols('clock.badge.xmark.fill', 'timer_off'),
  warning: mapSymbols('exclamationmark.triangle.fill', 'warning'),

  // Accounts and people
  at: mapSymbols('at', 'alternate_email'),
  bell: mapSymbols('bell.fill', 'notifications'),
  chat: mapSymbols('bubble.left.and.bubble.right.fill', 'forum'),
  friends: mapSymbols('person.2.fill', 'group'),
  globe: mapSymbols('globe', 'public'),
  group: mapSymbols('person.3.fill', 'groups'),
  key: mapSymbols('key.fill', 'key'),
  live: mapSymbols('dot.radiowaves.left.and.right', 'sensors'),
  mail: mapSymbols('envelope.fill', 'mail'),
  person: mapSymbols('person.fill', 'person'),
  personAdd: mapSymbols('person.fill.badge.plus', 'person_add'),
  shield: mapSymbols('shield.fill', 'shield'),
  speed: mapSymbols('speedometer', 'speed'),
  vibration: mapSymbols('iphone.radiowaves.left.and.right', 'vibration'),

  // Study and progress
  bolt: mapSymbols('bolt.fill', 'bolt'),
  calendar: mapSymbols('calendar', 'event'),
  cards: mapSymbols('rectangle.stack.fill', 'style'),
  celebrate: mapSymbols('party.popper.fill', 'celebration'),
  chart: mapSymbols('chart.bar.fill', 'bar_chart'),
  crown: mapSymbols('crown.fill', 'crown'),
  flame: mapSymbols('flame.fill', 'local_fire_department'),
  medal: mapSymbols('medal.fill', 'workspace_premium'),
  sparkles: mapSymbols('sparkles', 'auto_awesome'),
  star: mapSymbols('star.fill', 'star'),
  target: mapSymbols('target', 'target'),
  trophy: mapSymbols('trophy.fill', 'trophy'),

  // Material, including every SourceKind
  audio: mapSymbols('mic.fill', 'mic'),
  document: mapSymbols('doc.text.fill', 'description'),
  gallery: mapSymbols('photo.on.rectangle', 'photo_library'),
  note: mapSymbols('square.and.pencil', 'edit_note'),
  pdf: mapSymbols('doc.richtext.fill', 'picture_as_pdf'),
  photo: mapSymbols('camera.fill', 'photo_camera'),
  table: mapSymbols('tablecells.fill', 'table'),
  video: mapSymbols('play.rectangle.fill', 'smart_display'),

  // Every DeckIcon
  art: mapSymbols('paintbrush.pointed.fill', 'brush'),
  astronomy: mapSymbols('moon.stars.fill', 'rocket_launch'),
  biology: mapSymbols('leaf.fill', 'biotech'),
  book: mapSymbols('book.fill', 'menu_book'),
  chemistry: mapSymbols('testtube.2', 'science'),
  economics: mapSymbols('chart.line.uptrend.xyaxis', 'trending_up'),
  geography: mapSymbols('map.fill', 'map'),
  government: mapSymbols('building.columns.fill', 'account_balance'),
  history: mapSymbols('scroll.fill', 'history_edu'),
  language: mapSymbols('character.bubble.fill', 'translate'),
  mathematics: mapSymbols('function', 'functions'),
  medicine: mapSymbols('stethoscope', 'stethoscope'),
  music: mapSymbols('music.note', 'music_note'),
  physics: mapSymbols('atom', 'orbit'),
  programming: mapSymbols('chevron.left.forwardslash.chevron.right', 'code'),
  psychology: mapSymbols('brain.head.profile', 'psychology'),
};

export type IconName = keyof typeof ICON_SYMBOLS;
