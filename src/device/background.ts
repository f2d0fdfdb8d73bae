export interface BackgroundNotice {
  title: string;
  text: string;
  /** Android ends the app if this is true without location permission. */
  usesLocation: boolean;
}

/** Keeps the app running with the screen locked. There is one per app. */
export interface BackgroundService {
  /** Starts the service, or brings the running one in line with the notice. */
  run(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}
