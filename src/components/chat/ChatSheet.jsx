import { AssignHelperSheet } from '../posts/AssignHelperSheet';
import { CompletePostSheet } from '../posts/CompletePostSheet';
import { UnassignHelperSheet } from '../posts/UnassignHelperSheet';
import { BlockSheet } from '../safety/BlockSheet';
import { ReportSheet } from '../safety/ReportSheet';
import { DiscardMessageSheet } from './DiscardMessageSheet';

/** `sheet` is `{name, message?}`. */
export function ChatSheet({ sheet, conversation, onClose }) {
  const { otherUser, isBlockedByMe } = conversation;

  switch (sheet.name) {
    case 'assignHelper':
      return <AssignHelperSheet conversation={conversation} onClose={onClose} />;
    case 'unassignHelper':
      return <UnassignHelperSheet conversation={conversation} onClose={onClose} />;
    case 'completePost':
      return <CompletePostSheet conversation={conversation} onClose={onClose} />;
    case 'block':
      return <BlockSheet user={otherUser} isBlocked={isBlockedByMe} onClose={onClose} />;
    case 'reportUser':
      return <ReportSheet targetType="user" targetId={otherUser.id} onClose={onClose} />;
    case 'reportMessage':
      return <ReportSheet targetType="message" targetId={sheet.message.id} onClose={onClose} />;
    case 'discardMessage':
      return <DiscardMessageSheet entry={sheet.message} onClose={onClose} />;
    default:
      throw new Error(`sheet.name is unknown: '${sheet.name}'`);
  }
}
