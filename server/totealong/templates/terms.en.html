{% extends "base.html" %}

{% block title %}Terms{% endblock %}

{% block content %}
<section class="introduction">
  <h1>{{ self.title() }}</h1>
  <p>By creating an account or using Totealong, you agree to these terms.</p>
</section>

<section class="card">
  <h2>What Totealong is</h2>
  <p>Totealong is a free app that helps people who know each other share store runs. It is not a
    shop, a delivery service or an employer. Each run is a favour between you and the people in your
    circle.</p>
</section>

<section class="card">
  <h2>Your account</h2>
  <ul>
    <li>You must be at least 13 years old, and have a parent’s or guardian’s permission if you are
      under 18.</li>
    <li>Use a name that your circle knows you by, and keep your email account safe: it is how you
      sign in.</li>
    <li>Invite only people you know. Anyone with a shared link can join until it expires or the
      owner turns it off.</li>
  </ul>
</section>

<section class="card">
  <h2>Money</h2>
  <ul>
    <li>Totealong adds up receipts and opens Venmo or Zelle. It never holds or moves money, and
      takes no fee.</li>
    <li>A receipt shows as paid because one of you marked it so. Check the amount and the recipient
      before you pay.</li>
    <li>Refunds and disagreements are between the two of you.</li>
  </ul>
</section>

<section class="card">
  <h2>Be a good neighbour</h2>
  <ul>
    <li>We don’t tolerate harassment, hate, threats, sexual content, scams or spam.</li>
    <li>Don’t ask anyone to buy something illegal, or something that you may not buy yourself.</li>
    <li>Don’t use the app while driving. Check labels yourself if you have an allergy.</li>
    <li>You can block anyone, and report a person or a message. We review reports, and may remove
      content or close an account that breaks these terms.</li>
  </ul>
</section>

<section class="card">
  <h2>Your content</h2>
  <p>What you write and upload stays yours. You allow us to store it and show it to the people you
    share it with, only to run the app.</p>
</section>

<section class="card">
  <h2>No guarantees</h2>
  <p>Totealong is provided as is. Store details can be wrong, and notifications and arrivals can be
    late or missed. As far as the law allows, we are not liable for purchases, deliveries or
    payments between users.</p>
</section>

<section class="card">
  <h2>Leaving, changes and questions</h2>
  <p>You can delete your account in Profile at any time. This page always shows the current terms.
    Write to us at <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</section>
{% endblock %}
