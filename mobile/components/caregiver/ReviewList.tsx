import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicCaregiver, Review } from '@nearpaw/domain';
import { Avatar, Banner, Button, Card, QueryView, RowCard, Stars, Txt } from '@/components/ui';
import { space } from '@/constants';
import { useCaregiverReviews } from '@/hooks/useCaregiver';
import { loadMore } from '@/lib/loadMore';
import { countOf } from '@/lib/search';

export function ReviewList({ caregiver }: { caregiver: PublicCaregiver }): ReactElement {
  const { id, ratingAvg, ratingCount, sample } = caregiver;
  const { data, error, fetchStatus, refetch, isFetchNextPageError, ...paging } =
    useCaregiverReviews(id);
  return (
    <QueryView
      // A later page's failure belongs beside its button, far below the top of the list.
      query={{ data, fetchStatus, refetch, error: isFetchNextPageError ? null : error }}
      empty={
        <RowCard
          icon="star-outline"
          title="No reviews yet"
          subtitle="Owners can write one after a completed booking."
        />
      }
    >
      {(reviews) => (
        <>
          <View style={styles.row}>
            <Txt variant="display">{ratingAvg.toFixed(1)}</Txt>
            <View style={styles.words}>
              <Stars rating={ratingAvg} size={18} />
              <Txt variant="small" color="muted">
                {countOf(ratingCount, sample ? 'sample review' : 'review')}
              </Txt>
            </View>
          </View>
          {reviews.map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
          {isFetchNextPageError && error && <Banner kind="error" message={error.message} />}
          {paging.hasNextPage && (
            <Button
              variant="secondary"
              label="Show more reviews"
              busy={paging.isFetchingNextPage}
              needsConnection
              onPress={() => void loadMore({ ...paging, refetch })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function ReviewCard({ review }: { review: Review }): ReactElement {
  const { authorName, rating, text, createdAt } = review;
  return (
    <Card testID="review">
      <View style={styles.row}>
        <Avatar name={authorName} size={36} />
        <View style={styles.words}>
          <Txt bold>{authorName}</Txt>
          <Txt variant="tiny" color="muted">
            {new Date(createdAt).toLocaleDateString('en', { month: 'long', year: 'numeric' })}
          </Txt>
        </View>
        <Stars rating={rating} />
      </View>
      {text !== '' && <Txt>{text}</Txt>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  words: { flex: 1, alignItems: 'flex-start' },
});
