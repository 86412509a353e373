export { WeeklyReview as default } from '@/components/review/WeeklyReview';
