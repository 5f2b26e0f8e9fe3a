import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reviewInput } from '@nearpaw/domain';
import { useDiscardGuard } from '@/components/shell';
import { Field, FieldFrame, Icon, Tap } from '@/components/ui';
import { palette, space } from '@/constants';
import { useForm } from '@/hooks/useForm';
import { countOf } from '@/lib/search';
import { StepSheet, type BookingFormProps } from './StepSheet';

export function ReviewSheet(props: BookingFormProps): ReactElement {
  const form = useForm(reviewInput, { rating: 0, text: '' });
  const { rating, text } = form.values;
  useDiscardGuard(text.trim() !== '');
  return (
    <StepSheet
      {...props}
      icon="star"
      title={`Review ${props.booking.other.displayName}`}
      subtitle="It shows on their profile"
      path="review"
      label="Post review"
      done="Review posted"
      onSubmit={form.submit}
    >
      <FieldFrame label="Rating" error={form.errors.rating && 'Choose from 1 to 5 stars.'}>
        <View role="radiogroup" aria-label="Rating" style={styles.stars}>
          {[1, 2, 3, 4, 5].map((stars) => (
            <Tap
              key={stars}
              role="radio"
              label={countOf(stars, 'star')}
              selected={stars === rating}
              onPress={() => form.set('rating', stars)}
            >
              <Icon
                name={stars <= rating ? 'star' : 'star-outline'}
                size={44}
                color={palette.star}
              />
            </Tap>
          ))}
        </View>
      </FieldFrame>
      <Field label="Your review (optional)" multiline {...form.field('text')} />
    </StepSheet>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: space.sm } });
