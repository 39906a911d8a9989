import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../utils/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { PostSkeleton } from './PostSkeleton';

const UNAVAILABLE_ICONS = { post_removed: 'trash', user_blocked: 'eye-off', not_found: 'search' };

/** QueryState for usePost and usePublicPost, with the removed, blocked and not found states. */
export function PostQueryState({ onExit = navigateBack, children, ...queryStateProps }) {
  return (
    <QueryState skeleton={<PostSkeleton />} {...queryStateProps}>
      {(post) =>
        post.unavailableCode ? (
          <UnavailablePost code={post.unavailableCode} onExit={onExit} />
        ) : (
          children(post)
        )
      }
    </QueryState>
  );
}

function UnavailablePost({ code, onExit }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={UNAVAILABLE_ICONS[code]}
      tone="neutral"
      title={t(`postDetail.unavailable.${code}.title`)}
      message={t(`postDetail.unavailable.${code}.message`)}
    >
      <Button label={t('actions.continue')} onPress={onExit} />
    </EmptyState>
  );
}
