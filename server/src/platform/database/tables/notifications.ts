import type { LinkType } from '@classroom/contract/links';
import type { NotificationSettings, PushDevice } from '@classroom/contract/notifications';
import type { Topic } from '@classroom/contract/topics';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';
import type { AudienceKind } from './platform';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    kind: string;
    audienceKind: AudienceKind;
    audienceId: string;
    linkType: LinkType;
    linkId: string;
    params: Json<object>;
    createdAt: Instant;
    readAt: Instant | null;
    mailed: Generated<boolean>;
    urgent: Generated<boolean>;
    delivered: boolean | null;
  };
  notificationSettings: {
    userId: string;
    mutedTopics: Generated<Topic[]>;
    previews: Generated<boolean>;
    quietHours: Json<NonNullable<NotificationSettings['quietHours']>> | null;
    unreadMail: Generated<boolean>;
  };
  pushDevices: {
    loginId: string;
    kind: PushDevice['kind'];
    address: string;
    keys: Json<NonNullable<PushDevice['keys']>> | null;
  };
  pushes: {
    id: Generated<number>;
    notificationId: string;
    sender: string;
    loginId: string | null;
    dueAt: Instant;
    attempts: Generated<number>;
  };
}
