{% extends "base.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
<section class="introduction">
  <h1>{{ self.title() }}</h1>
  <p>Totealong is for people who already know each other. It has no ads, no tracking and no public
    profiles, and we never sell your data.</p>
</section>

<section class="card">
  <h2>What we keep</h2>
  <ul>
    <li><strong>Your account:</strong> your email address, name and language, plus the address,
      Venmo and Zelle handles and run buddy that you choose to add.</li>
    <li><strong>Your phone number,</strong> only if you verify it. We keep a scrambled form of it,
      to match invites, and its last digits, to show you which number it is.</li>
    <li><strong>What you do in the app:</strong> circles, runs, lists, pins, favourites, messages,
      photos, receipts, stores you add, blocks and reports.</li>
    <li><strong>Your devices:</strong> a sign-in record for each, and a token for sending it
      notifications.</li>
  </ul>
</section>

<section class="card">
  <h2>Who sees what</h2>
  <ul>
    <li>Your name, address, payment handles and favourites: your friends, meaning the people who
      share a circle with you now.</li>
    <li>Your sign-in email and verified number: no other user. If you also use one as your Zelle
      handle, your friends see it there.</li>
    <li>A run: the circles that you post it to. A list that you send, its photos and its receipt:
      you and the runner.</li>
    <li>My List: you, and a household partner if you both agree.</li>
    <li>A circle’s chat and board: its current members. A direct chat: the two of you.</li>
    <li>A message in a run’s chat: the people who share one of that run’s circles with you.</li>
    <li>An invite link shows the circle’s name and the inviter’s name to anyone who has it.</li>
    <li>A former friend keeps your name, the receipts and direct messages that you shared and, while
      they owe you money, your payment handles. They no longer see your address.</li>
    <li>Messages are encrypted on their way to our server, but not end to end. When someone reports
      a message, we read it.</li>
  </ul>
</section>

<section class="card">
  <h2>Location</h2>
  <ul>
    <li>Your exact position stays on your phone. With your permission, the phone uses it, even when
      the app is closed, to notice when you reach or leave a store and to nudge you near a
      favourite.</li>
    <li>Store searches send us your position rounded to about 2 km. We don’t store it.</li>
    <li>Your circle sees that you arrived and when, never where you are. If you put a missing store
      on the map, we keep its position and your friends see it. You can move or remove it in Profile.</li>
  </ul>
</section>

<section class="card">
  <h2>Contacts</h2>
  <p>Your contacts are read only on your phone, and only while you invite people. We receive just
    the numbers that you pick, keep them in scrambled form, and delete them once the invite expires,
    after 30 days. The text is sent by you, from your own phone.</p>
</section>

<section class="card">
  <h2>Other companies</h2>
  <ul>
    <li>Mapbox draws the store map, so it receives your IP address and the area shown. Its location
      telemetry is switched off.</li>
    <li>Notifications pass through Apple or Google. Sign-in and verification codes pass through
      email and mobile carriers.</li>
    <li>Payments happen in Venmo or your bank’s app. We never see your bank or card details.</li>
  </ul>
</section>

<section class="card">
  <h2>Your choices</h2>
  <ul>
    <li>In Profile you can change your details, export your data or delete your account. You can
      also <a href="/account-deletion?lang={{ language }}">delete your account on the web</a>.</li>
    <li>Deleting erases your profile, messages, list and media. The other person keeps their
      receipts, where you appear as “Former member”. Reports are kept, with any message that they
      quote.</li>
    <li>Location, contacts, photos and notifications are all optional, and you can turn each off in
      your phone’s settings.</li>
  </ul>
</section>

<section class="card">
  <h2>Questions</h2>
  <p>Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</section>
{% endblock %}
