import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_STYLES } from '../../constants/categories';
import { useThemeColors } from '../../hooks/useThemeColors';
import { formatCalendarDate } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Icon } from '../ui/Icon';
import { InfoRow } from '../ui/InfoRow';
import { ScrollContent } from '../ui/ScrollContent';
import { UserText } from '../ui/UserText';

export function PublicPreview({ post, onSignIn }) {
  const { t } = useTranslation();
  const isOpen = post.status === 'open';

  return (
    <>
      <ScrollContent>
        <Card hasPadding={false} className="overflow-hidden">
          <CategoryCover category={post.category} />
          <View className="gap-3 p-5">
            <AppText variant="label" color="muted">
              {isOpen ? t('publicPreview.intro') : t(`postDetail.statusNotices.${post.status}`)}
            </AppText>
            <UserText role="heading" variant="title">
              {post.title}
            </UserText>
            <PostFacts post={post} />
          </View>
        </Card>
        <AppText variant="small" color="muted" align="center">
          {t('publicPreview.privacyNote')}
        </AppText>
      </ScrollContent>
      <Footer>
        <Button
          label={isOpen ? t('publicPreview.signInToHelp') : t('publicPreview.signInToBrowse')}
          onPress={onSignIn}
        />
      </Footer>
    </>
  );
}

function CategoryCover({ category }) {
  const colors = useThemeColors();
  const { icon, tone } = CATEGORY_STYLES[category];

  return (
    <View
      className="aspect-[2.2] w-full items-center justify-center"
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      <View className="rounded-sheet bg-surface p-6">
        <Icon name={icon} size={48} color={tone} />
      </View>
    </View>
  );
}

function PostFacts({ post }) {
  const { t } = useTranslation();
  const postedLabel = t('publicPreview.posted', { date: formatCalendarDate(post.createdAt) });

  return (
    <>
      <InfoRow
        icon={CATEGORY_STYLES[post.category].icon}
        title={t(`categories.${post.category}`)}
        description={t('publicPreview.category')}
      />
      <InfoRow
        icon="location"
        title={post.neighborhoodLabel || t('distance.nearby')}
        description={t('publicPreview.neighborhood')}
      />
      {post.neededBy ? (
        <InfoRow
          icon="calendar"
          title={t('publicPreview.neededBy', { date: formatCalendarDate(parseISO(post.neededBy)) })}
          description={postedLabel}
        />
      ) : (
        <InfoRow icon="calendar" title={postedLabel} />
      )}
    </>
  );
}
