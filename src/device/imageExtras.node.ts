export * from '@/device/imageExtras.web';
