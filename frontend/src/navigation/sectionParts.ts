import type { Group } from '@porchlight/common/contracts/groups';
import type { ComponentType } from 'react';
import { BlogSection, NewPostButton } from '../screens/blog/BlogSection';
import { FlashSection } from '../screens/flash/FlashSection';
import { AddFlashButton } from '../screens/flash/UploadBar';
import { InviteButton } from '../screens/groups/members/InviteCard';
import { MembersSection } from '../screens/groups/members/MembersSection';
import { MeetupsSection, NewPollButton } from '../screens/meetups/list/MeetupsSection';
import type { GroupSection } from '../utils/routes';

type Part = ComponentType<{ group: Group }>;

/** Each section's body, and its button in the header. */
export const sectionParts: Record<GroupSection, { Body: Part; Action: Part }> = {
  meetups: { Body: MeetupsSection, Action: NewPollButton },
  flash: { Body: FlashSection, Action: AddFlashButton },
  blog: { Body: BlogSection, Action: NewPostButton },
  members: { Body: MembersSection, Action: InviteButton },
};
