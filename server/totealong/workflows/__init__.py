"""Operations that span many packages."""
