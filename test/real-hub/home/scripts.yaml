welcome_guests:
  alias: Welcome guests
  sequence:
    - action: input_boolean.turn_on
      target:
        entity_id: input_boolean.guest_mode
