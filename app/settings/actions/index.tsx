export { CustomActionsScreen as default } from '@/components/settings/CustomActionsScreen';
