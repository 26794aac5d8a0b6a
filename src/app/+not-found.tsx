export { BadLink as default } from '@/ui/bad-link';
