import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type PhotoSource = 'camera' | 'library';

export type PickedFile = {fileName: string; size: number; base64: string};

export type FileToSave = {fileName: string; mimeType: string; base64: string};

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

/**
 * What the app asks of the phone or browser that it runs on. A failure that
 * the user can act on is a `Refusal`.
 */
export interface DeviceServices {
  network: {
    /**
     * Fires when the connection may have come or gone, or the app is back in
     * front. Only a hint: the server's answer decides what offline means.
     * Returns the function that stops listening.
     */
    onChange(listener: () => void): () => void;
  };
  /** Has room for a whole salon, and is left out of backups. */
  storage: AsyncStorage;
  photos: {
    /** A downscaled JPEG (a phone leaves a PNG a PNG), or null if cancelled. */
    pick(source: PhotoSource): Promise<{base64: string} | null>;
  };
  files: {
    /** Null if cancelled. A file over `maxBytes` is refused unread. */
    pick(maxBytes: number): Promise<PickedFile | null>;
    save(file: FileToSave): Promise<'saved' | 'cancelled'>;
  };
  /** Shares a text or a link, or copies it where there is no share sheet. */
  share(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  clipboard: {
    copy(text: string): Promise<void>;
  };
  contact: {
    call(phone: string): Promise<void>;
    text(phone: string, body?: string): Promise<void>;
    mail(address: string): Promise<void>;
    openUrl(url: string): Promise<void>;
  };
  notifications: {
    status(): Promise<NotificationPermission>;
    request(): Promise<NotificationPermission>;
    /** Absent in a browser, whose settings no page can open. */
    openSettings?: () => Promise<void>;
  };
  /** Absent unless the entry point has a push gateway to go with it. */
  pushToken?: () => Promise<string>;
  /**
   * Keeps a finger that is dragging from scrolling the page, until released.
   * Absent on a phone, where an active gesture does so by itself.
   */
  holdScrolling?: () => () => void;
  /**
   * How long her accessibility settings want a passing message to stay.
   * Absent in a browser, which has no such setting.
   */
  timeToAct?: (usualMs: number) => Promise<number>;
  splash: {
    hide(): void;
  };
}
