import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import {
  scheduleFields,
  toPriceFormValues,
  type ClassFormValues,
  type ClassInput,
} from '../validation/classForm';

const VALIDATE = { shouldValidate: true };

/**
 * Fills a new class's form from its course. Each value is written when the course's answer for it changes, so the
 * user can then overwrite it. The form must not be submitted while `isLoading`.
 */
export function useCourseDefaults({
  control,
  setValue,
}: UseFormReturn<ClassFormValues, unknown, ClassInput>): { isLoading: boolean } {
  const [course, startDateText, slotGroups] = useWatch({ control, name: ['course', 'startDate', 'slots'] });
  const startDate = scheduleFields.startDate.safeParse(startDateText).data;
  const slots = scheduleFields.slots.safeParse(slotGroups).data;
  const { query, isCurrent, isLoading } = useApiPreview(
    '/courses/{id}/class-plan',
    course && startDate ? { path: { id: course.id }, body: { startDate, slots } } : null,
  );
  const plan = course && isCurrent ? query.data : undefined;
  const applied = useRef({ courseId: course?.id, endDate: '', priceJson: 'null' });

  useEffect(() => {
    if (course?.id === applied.current.courseId) return;
    applied.current.courseId = course?.id;
    if (!course || !('level' in course)) return;
    setValue('name', course.name, VALIDATE);
    setValue('level', course.level, VALIDATE);
    setValue('capacity', String(course.capacity), VALIDATE);
  }, [course, setValue]);

  useEffect(() => {
    if (!plan?.endDate || plan.endDate === applied.current.endDate) return;
    applied.current.endDate = plan.endDate;
    setValue('endDate', plan.endDate, VALIDATE);
  }, [plan, setValue]);

  useEffect(() => {
    if (!plan || JSON.stringify(plan.price) === applied.current.priceJson) return;
    applied.current.priceJson = JSON.stringify(plan.price);
    const { billingMode, tuitionAmount, installmentCount } = toPriceFormValues(plan.price);
    setValue('billingMode', billingMode);
    setValue('tuitionAmount', tuitionAmount, VALIDATE);
    setValue('installmentCount', installmentCount, VALIDATE);
  }, [plan, setValue]);

  return { isLoading };
}
