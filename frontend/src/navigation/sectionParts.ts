import type { Group } from '@porchlight/common/contracts/groups';
import type { ComponentType } from 'react';
import { BlogSection } from '../screens/blog/BlogSection';
import { NewPostButton } from '../screens/blog/NewPostButton';
import { AddFlashButton } from '../screens/flash/AddFlashButton';
import { FlashSection } from '../screens/flash/FlashSection';
import { InviteButton } from '../screens/groups/members/InviteButton';
import { MembersSection } from '../screens/groups/members/MembersSection';
import { MeetupsSection } from '../screens/meetups/list/MeetupsSection';
import { NewPollButton } from '../screens/meetups/list/NewPollButton';
import type { GroupSection } from '../utils/routes';

type Part = ComponentType<{ group: Group }>;

/** Each section's body, and its button in the header. */
export const sectionParts: Record<GroupSection, { Body: Part; Action: Part }> = {
  meetups: { Body: MeetupsSection, Action: NewPollButton },
  flash: { Body: FlashSection, Action: AddFlashButton },
  blog: { Body: BlogSection, Action: NewPostButton },
  members: { Body: MembersSection, Action: InviteButton },
};
