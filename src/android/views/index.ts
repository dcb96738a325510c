import type { PlatformViews } from '../../platform/views';
import { DateTimeDialog } from './date-time-dialog';
import { ImageView } from './image-view';
import { SignInView } from './sign-in-view';
import { VideoView } from './video-view';

export const ANDROID_VIEWS: PlatformViews = { SignInView, ImageView, VideoView, DateTimeDialog };
