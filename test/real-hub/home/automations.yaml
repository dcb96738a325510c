- id: count_coffees
  alias: Count coffees
  triggers:
    - trigger: event
      event_type: coffee_brewed
  actions:
    - action: counter.increment
      target:
        entity_id: counter.coffees
