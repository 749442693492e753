export { DeliveryScreen as default } from '#/features/delivery/staff/delivery-screen';
