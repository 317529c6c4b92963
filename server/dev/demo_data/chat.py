from dev.demo_data.people import DemoPeople


def seed_rows(people: DemoPeople) -> None:
    pass
