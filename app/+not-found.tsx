export { ToStart as default } from '@/components/onboarding/ToStart';
