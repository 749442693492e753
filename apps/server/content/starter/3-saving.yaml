# Model-written. Review it before teaching.
key: saving
title: Saving
summary: Build a cushion, reach a goal, and keep your money safe.
lessons:
  - key: pay-yourself-first
    title: Pay yourself first
    body: |
      Amara and Zoe drop their phones in the same week. Each repair costs $150.

      Amara is annoyed for a day. She pays from her savings and moves on. Zoe has to borrow from her cousin, skip a trip and hear about it for months. They earn the same pay. The only difference is that Amara had a cushion.

      ## Your first goal: a cushion

      An **emergency fund** is money for costs that are urgent, needed and not planned. A broken phone that you need for work counts. A sale does not.

      Adults often aim for three to six months of living costs. You can start much smaller. Even $200 turns many bad days into dull ones.

      It also buys you choices. With some savings, it is easier to leave a job where you are treated badly.

      ## Flip the order

      Most people plan to save what is left at the end of the month. Then nothing is left. Our brains like a treat today more than a bigger one later. That is normal, so plan around it.

      **Paying yourself first** means that you save as soon as you are paid, and spend the rest. Three things make it easier:

      1. **Make it automatic.** Set up a transfer for payday, so you only decide once.
      2. **Keep it apart.** Money in a separate account is harder to spend by accident.
      3. **Give it a name.** It is harder to raid "My laptop" than "Savings."

      ## Turn a wish into a plan

      "I should save more" is a wish. A goal has an amount and a date.

      Amara wants a $600 laptop in 40 weeks. She already has $120 for it, apart from her cushion. So she needs $600 − $120 = $480. Each week, that is $480 ÷ 40 = $12.

      What if $12 is too much? She has three levers. She can take more time, pick a cheaper laptop, or earn a little more. With 60 weeks, she needs only $480 ÷ 60 = $8 a week.

      ## Small still counts

      Five dollars a week may sound like nothing. In a year it is $5 × 52 = $260. That would have fixed Zoe's phone, with money to spare.

      Some months you may have nothing to save, or your family may need your help. That is not failing. Start again when you can.

      > Using your emergency fund for an emergency means that the plan worked. Just fill it back up.

      ## Your turn

      Finish this sentence: "I will save this much each week, so that by this date I have enough for this." Then tell one person who will cheer you on.
    facilitatorNotes: |
      **Goal:** Each student leaves with one goal that has an amount, a date and a weekly step.

      **Bring:** Index cards.

      1. **Open (5 min).** Call out surprise costs. Students move to one side of the room for "emergency" and the other for "not."
      2. **Read (10 min).** Work through Amara's goal on the board.
      3. **Do (20 min).** Students write a goal card, real or made up. A partner asks what might get in the way, and they plan for it.
      4. **Close (10 min).** Answer the checks. Invite students to share, but do not require it.

      **Watch for:** Praise the habit and never the size of the amount.
    questions:
      - prompt: What does "pay yourself first" mean?
        choices: ["Buy a treat on payday", "Save before you start spending", "Save whatever is left over"]
        answer: 1
        explanation: You move money to savings as soon as you are paid, before it can slip away.
      - prompt: You want $350 in 20 weeks, and you already have $50. How much must you save each week?
        choices: ["$17.50", "$20", "$15", "$10"]
        answer: 2
        explanation: You still need $350 − $50 = $300. Then $300 ÷ 20 = $15.
      - prompt: Which is the best use of an emergency fund?
        choices:
          [
            "Tickets that just went on sale",
            "A gift for a birthday next month",
            "A stock that a friend likes",
            "Fixing the bike that you ride to work",
          ]
        answer: 3
        explanation: The repair is urgent, needed and not planned. You can see a birthday coming, so it belongs in your budget.

  - key: where-to-keep-it
    title: Is your money shrinking?
    body: |
      Linh has $1,000 in a shoebox, saved from years of birthdays and summer work. If she leaves it there for ten years, she will still have $1,000. But she will be poorer. How can that be?

      ## Prices creep up

      **Inflation** is the rise in prices over time. If prices go up 3% in a year, a $10 lunch becomes $10 × 1.03 = $10.30.

      That seems tiny, but it builds. After ten years at 3%, Linh's $1,000 would buy only what about $744 buys today. The bills are the same. They just do less. And a shoebox can be lost or stolen.

      {{tool:inflation}}

      ## Get paid to save

      A bank or a credit union pays you **interest** for keeping money there. To compare accounts, look for the **APY**, or annual percentage yield. It tells you how much your money grows in one year.

      At 0.1% APY, Linh earns $1,000 × 0.1% = $1 in a year. At 4% APY, she earns $1,000 × 4% = $40. These rates are examples, and real ones change. But gaps this wide do happen, so it pays to compare.

      To see if you are getting ahead, take your rate and subtract inflation. If you earn 4% while prices rise 3%, you gain about 1% in what you can buy.

      ## Three kinds of account

      | Account | Good for | The catch |
      | --- | --- | --- |
      | Checking | Daily spending | Little or no interest |
      | Savings | Your cushion and goals | The rate can change |
      | Certificate of deposit | Money you can leave for a set time | A penalty if you take it out early |

      If you are under 18, you will usually need an adult to open an account with you.

      ## Is it safe?

      Look for the letters **FDIC** at a bank, or **NCUA** at a credit union. They mean that the federal government insures your deposits. If the bank fails, you are covered up to at least $250,000.

      Money that sits in a payment app may not have that protection. Stocks and crypto never do.

      ## Watch the fees

      A $5 monthly fee costs $5 × 12 = $60 a year. That would wipe out Linh's $40 of interest, and more. Many student accounts have no monthly fee.

      Also ask about **overdraft** fees. You can be charged one when you spend more than you have in the account.

      Before you open any account, ask:

      1. Is it federally insured?
      2. What are the fees, and is there a minimum balance?
      3. What is the APY?

      You are the customer. If you don't like the answers, you can take your money somewhere else.
    facilitatorNotes: |
      **Goal:** Each student can compare accounts by safety, fees and yield.

      **Bring:** Three made-up account offers. Give the one with the top rate a monthly fee.

      1. **Open (5 min).** Have students guess what a movie ticket cost when you were their age.
      2. **Read (10 min).** Move the inflation tool together. Ask for a guess before each change.
      3. **Do (20 min).** Groups work out a year in each account with a small balance, then with a large one. Does the winner change?
      4. **Close (10 min).** Practice the three questions aloud. Answer the checks.

      **Watch for:** Some families avoid banks, or avoid interest for reasons of faith. Respect that. Do not promote any bank, including your employer.
    questions:
      - prompt: Your savings earn 2% a year while prices rise 3%. What happens to what your money can buy?
        choices: ["It falls a little", "It stays the same", "It grows by 5%"]
        answer: 0
        explanation: You have more dollars, but prices grew faster. You can buy about 1% less than before.
      - prompt: You keep $500 for a year at 4% APY, and pay a $3 fee each month from your pocket. How do you end up?
        choices: ["$20 ahead", "$17 ahead", "$16 behind"]
        answer: 2
        explanation: You earn $500 × 4% = $20 and pay $3 × 12 = $36. So you lose $36 − $20 = $16.
      - prompt: What does FDIC insurance protect you from?
        choices:
          [
            "Rising prices",
            "Losing your deposits if the bank fails",
            "A drop in the stock market",
            "Monthly fees",
          ]
        answer: 1
        explanation: It covers deposits at an insured bank that fails. It does not cover investments, fees or inflation.
