import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

export interface SignInViewProps {
  /** The hub's `/auth/authorize` URL. */
  authorizeUrl: string;
  /** A navigation to this URL, with any query, is cancelled and reported to `onRedirect`. */
  redirectUri: string;
  /** Sent only to the origin of `authorizeUrl`. */
  headers: Record<string, string>;
  onRedirect(url: string): void;
  onError(description: string): void;
}

export interface ImageViewProps {
  uri: string;
  headers?: Record<string, string>;
  contentFit: 'cover' | 'contain';
  accessibilityLabel: string;
  style: StyleProp<ImageStyle>;
  onError?(): void;
}

export interface VideoViewProps {
  /** An HLS playlist URL. */
  uri: string;
  headers?: Record<string, string>;
  style: StyleProp<ViewStyle>;
  onError(): void;
}

/** A system dialog, open while mounted. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  value: Date;
  onSelect(value: Date): void;
  onDismiss(): void;
}

/** Native views, which the entry point passes to the UI. */
export interface PlatformViews {
  SignInView: ComponentType<SignInViewProps>;
  /** Keeps images in memory only, because their URLs can carry tokens. */
  ImageView: ComponentType<ImageViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
