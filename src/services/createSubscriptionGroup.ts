export interface Subscription {
  remove(): void;
}

interface SubscriptionGroup extends Subscription {
  /** Removes subscription at once when the group was removed during an asynchronous start. */
  add(subscription: Subscription): void;
}

export function createSubscriptionGroup(): SubscriptionGroup {
  const subscriptions: Subscription[] = [];
  let isRemoved = false;

  return {
    add(subscription) {
      if (isRemoved) subscription.remove();
      else subscriptions.push(subscription);
    },
    remove() {
      isRemoved = true;
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
    },
  };
}
